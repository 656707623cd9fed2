import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { commonStyles } from '@/components/common/common-styles';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';

type Props = { selectedCount: number; onClear: () => void; onStart: () => void };

export function StartBar({ selectedCount, onClear, onStart }: Props): ReactElement {
  return (
    <View style={commonStyles.row}>
      {selectedCount > 0 && (
        <Button
          label={`${selectedCount} selected`}
          aria-label={`Clear ${selectedCount} selected`}
          icon="close"
          variant="secondary"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          onPress={onClear}
        />
      )}
      <Button
        label="Start"
        icon="play"
        disabled={selectedCount === 0}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        onPress={onStart}
        style={commonStyles.fill}
      />
    </View>
  );
}
