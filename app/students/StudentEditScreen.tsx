import isEqual from 'lodash/isEqual';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { UnsavedChangesGuard } from '@/components/common/UnsavedChangesGuard';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import {
  getStudentFormValues,
  MAX_NOTES_LENGTH,
  validateStudentForm,
} from '@/lib/domain/students/student-form';
import { useAppDispatch, useAppSelector } from '@/lib/hooks/use-store';
import { useToast } from '@/lib/hooks/use-toast';
import { selectStudentsById } from '@/lib/store/students/students-slice';
import { addStudent, editStudent } from '@/lib/store/students/students-thunks';

import type { StackScreenProps } from '../navigation/routes';

type FormStatus = 'editing' | 'rejected' | 'saving' | 'saved';

export function StudentEditScreen({
  navigation,
  route,
}: StackScreenProps<'StudentEdit'>): ReactElement {
  const { studentId } = route.params;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const student = useAppSelector((state) =>
    studentId ? selectStudentsById(state)[studentId] : undefined,
  );
  const storedValues = getStudentFormValues(student);
  const [values, setValues] = useState(storedValues);
  const [formStatus, setFormStatus] = useState<FormStatus>('editing');
  const isSubmitted = formStatus === 'saving' || formStatus === 'saved';
  // iOS does not scroll a multiline field clear of the keyboard.
  const [isNotesFocused, setIsNotesFocused] = useState(false);

  const { profile, errors } = validateStudentForm(values, {
    currentYear: new Date().getFullYear(),
    storedBirthYear: student?.birthYear ?? null,
  });
  const visibleErrors = formStatus === 'rejected' ? errors : {};

  // Going back waits for the render that turns UnsavedChangesGuard off.
  useEffect(() => {
    if (formStatus === 'saved') navigation.goBack();
  }, [formStatus, navigation]);

  async function saveStudent(): Promise<void> {
    // On a small phone the keyboard leaves room for one field, which would hide the other errors.
    Keyboard.dismiss();
    setFormStatus(profile ? 'saving' : 'rejected');
    if (!profile) return;
    try {
      if (student) await dispatch(editStudent(student.id, profile));
      else await dispatch(addStudent(profile));
      setFormStatus('saved');
    } catch {
      showToast('Could not save. Try again.');
      setFormStatus('editing');
    }
  }

  return (
    <Screen
      title={student ? 'Edit student' : 'New student'}
      onBack={navigation.goBack}
      isAnchoredToEnd={isNotesFocused}
      footer={
        <>
          {/* The invalid field can be scrolled out of view. */}
          {formStatus === 'rejected' && !profile && (
            <AppText
              variant="caption"
              color="error"
              isCentered
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              Not saved. Check the fields above.
            </AppText>
          )}
          <Button
            label="Save"
            isBusy={isSubmitted}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            onPress={saveStudent}
          />
        </>
      }
    >
      <Card>
        <TextField
          label="Name"
          autoFocus={!student}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          value={values.name}
          error={visibleErrors.name}
          onChangeText={(name) => setValues({ ...values, name })}
        />
        <TextField
          label="Birth year"
          description="Optional"
          inputMode="numeric"
          value={values.birthYear}
          error={visibleErrors.birthYear}
          onChangeText={(birthYear) => setValues({ ...values, birthYear })}
        />
        <TextField
          label="Notes"
          description={`Optional, up to ${MAX_NOTES_LENGTH} characters. Never shown in a report.`}
          multiline
          onFocus={() => setIsNotesFocused(true)}
          onBlur={() => setIsNotesFocused(false)}
          value={values.notes}
          error={visibleErrors.notes}
          onChangeText={(notes) => setValues({ ...values, notes })}
        />
      </Card>
      <UnsavedChangesGuard hasChanges={formStatus !== 'saved' && !isEqual(values, storedValues)} />
    </Screen>
  );
}
