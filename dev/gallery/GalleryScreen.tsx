import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Card } from '@/components/common/Card';
import { ChipGroup } from '@/components/common/ChipGroup';
import { commonStyles } from '@/components/common/common-styles';
import { Screen } from '@/components/common/Screen';
import { Stepper } from '@/components/common/Stepper';
import { SwitchRow } from '@/components/common/SwitchRow';
import { getLevelExercises, getLevels } from '@/data/catalog';
import { CATEGORIES, CATEGORY_IDS, type CategoryId } from '@/lib/domain/catalog/categories';

import { ExerciseCard } from './ExerciseCard';

/** Lists a level's exercises for content review. */
export function GalleryScreen(): ReactElement {
  const [categoryId, setCategoryId] = useState<CategoryId>('basic');
  const [level, setLevel] = useState(1);
  const [showsAnswers, setShowsAnswers] = useState(true);

  function selectCategory(nextCategoryId: CategoryId): void {
    setCategoryId(nextCategoryId);
    setLevel(1);
  }

  return (
    <Screen title="Gallery" isScrollable={false}>
      <FlatList
        data={getLevelExercises(categoryId, level)}
        initialNumToRender={2}
        contentContainerStyle={commonStyles.scrollContent}
        renderItem={({ item }) => <ExerciseCard exercise={item} showsAnswer={showsAnswers} />}
        ListHeaderComponent={
          <Card>
            <ChipGroup
              label="Category"
              options={CATEGORY_IDS}
              getOptionLabel={(id) => CATEGORIES[id].title}
              value={categoryId}
              onChange={selectCategory}
            />
            <Stepper
              label="Level"
              description={getLevels(categoryId)[level - 1].title}
              value={level}
              min={1}
              max={CATEGORIES[categoryId].levelCount}
              onChange={setLevel}
            />
            <SwitchRow label="Show answers" value={showsAnswers} onChange={setShowsAnswers} />
          </Card>
        }
      />
    </Screen>
  );
}
