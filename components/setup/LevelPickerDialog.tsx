import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, type ScrollViewInstance } from 'react-native';

import { Button } from '@/components/common/Button';
import { commonStyles } from '@/components/common/common-styles';
import { Dialog } from '@/components/common/Dialog';
import { RadioGroup } from '@/components/common/RadioGroup';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { getLevels } from '@/data/catalog';
import { CATEGORIES, type CategoryId } from '@/lib/domain/catalog/categories';
import type { PassedLevel } from '@/lib/domain/records/progress';

import { LevelOption } from './LevelOption';

type Props = {
  categoryId: CategoryId;
  selectedLevel: number | null;
  passedLevels: PassedLevel[];
  onSelectLevel: (level: number) => void;
  onSelectPlacement: () => void;
  onCancel: () => void;
};

export function LevelPickerDialog({
  categoryId,
  selectedLevel,
  passedLevels,
  onSelectLevel,
  onSelectPlacement,
  onCancel,
}: Props): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);

  function scrollToOption({ nativeEvent }: LayoutChangeEvent): void {
    // Part of the previous option stays visible, to show that the list scrolls both ways.
    const y = Math.max(nativeEvent.layout.y - MIN_TOUCH_SIZE, 0);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <Dialog
      title={`${CATEGORIES[categoryId].title} levels`}
      isScrollable={false}
      onDismiss={onCancel}
      actions={
        <>
          <Button
            label="Find my level"
            icon="compass"
            variant="secondary"
            onPress={onSelectPlacement}
          />
          <Button label="Cancel" variant="plain" onPress={onCancel} />
        </>
      }
    >
      <ScrollView ref={scrollViewRef} contentContainerStyle={commonStyles.dialogListContent}>
        <RadioGroup label="Level" style={commonStyles.field}>
          {getLevels(categoryId).map(({ level, title, example }) => (
            <LevelOption
              key={level}
              level={level}
              title={title}
              example={example}
              pass={passedLevels.find(
                (pass) => pass.categoryId === categoryId && pass.level === level,
              )}
              isSelected={level === selectedLevel}
              onLayout={level === selectedLevel ? scrollToOption : undefined}
              onPress={() => onSelectLevel(level)}
            />
          ))}
        </RadioGroup>
      </ScrollView>
    </Dialog>
  );
}
