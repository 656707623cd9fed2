import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { commonStyles } from '@/components/common/common-styles';
import { Dialog } from '@/components/common/Dialog';
import { TextField } from '@/components/common/TextField';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { formatCount } from '@/lib/domain/text/format-count';

const CONFIRMATION_WORD = 'discard';

type Props = { trialCount: number; onConfirm: () => void; onCancel: () => void };

/** A child holds the device during a session, so only a typed word confirms this dialog. */
export function DiscardDialog({ trialCount, onConfirm, onCancel }: Props): ReactElement {
  const [text, setText] = useState('');
  const isWordTyped = text.replace(/\s/g, '').toLowerCase() === CONFIRMATION_WORD;

  return (
    <Dialog
      title="Discard this session?"
      message={`${formatCount(trialCount, 'trial')} will be deleted. This cannot be undone.`}
      hasTextField
      onDismiss={onCancel}
      actions={
        <>
          <TextField
            label={`Type “${CONFIRMATION_WORD}” to confirm`}
            autoFocus
            autoCapitalize="none"
            // A keyboard's suggestion would enter the word in one tap.
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => isWordTyped && onConfirm()}
          />
          <View style={commonStyles.row}>
            <Button
              label="Cancel"
              variant="secondary"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              onPress={onCancel}
              style={commonStyles.fill}
            />
            <Button
              label="Discard"
              aria-label="Discard session"
              variant="danger"
              disabled={!isWordTyped}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              onPress={onConfirm}
              style={commonStyles.fill}
            />
          </View>
        </>
      }
    />
  );
}
