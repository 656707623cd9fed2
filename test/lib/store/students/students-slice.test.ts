import { studentsSaved, studentsSlice } from '@/lib/store/students/students-slice';
import { createNamedStudents } from '@/test/support/storage-factories';

const [ana, ben, mia] = createNamedStudents('Ana', 'Ben', 'Mia');
const initialState = studentsSlice.reducer(undefined, studentsSaved([mia, ana]));

const saveStudent = (student) => studentsSlice.reducer(initialState, studentsSaved([student]));

it('inserts a new student in name order', () => {
  expect(saveStudent(ben).ids).toEqual(['ana', 'ben', 'mia']);
});

it('moves a renamed student', () => {
  expect(saveStudent({ ...ana, name: 'Zoe' }).ids).toEqual(['mia', 'ana']);
});

describe('saving a student whose name is unchanged', () => {
  const editedStudent = { ...ana, notes: 'Prefers animals' };

  it('stores the other fields', () => {
    expect(saveStudent(editedStudent).entities.ana).toEqual(editedStudent);
  });

  it('compares no names', () => {
    const getCompare = jest.spyOn(Intl.Collator.prototype, 'compare', 'get');
    saveStudent(editedStudent);
    expect(getCompare).not.toHaveBeenCalled();
  });
});
