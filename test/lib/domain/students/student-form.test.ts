import { validateStudentForm } from '@/lib/domain/students/student-form';

function validateForm(values, storedBirthYear = null) {
  return validateStudentForm(
    { name: 'Sam', birthYear: '', notes: '', ...values },
    { currentYear: 2027, storedBirthYear },
  );
}

test('accepts a name alone', () => {
  expect(validateForm({}).profile).toEqual({ name: 'Sam', birthYear: null, notes: '' });
});

test('rejects a name of only spaces', () => {
  expect(validateForm({ name: ' \u00A0 ' })).toEqual({
    profile: null,
    errors: { name: 'Name required' },
  });
});

test('rejects a name of only invisible characters', () => {
  expect(validateForm({ name: '\u200B \u200E' }).errors).toEqual({ name: 'Name required' });
});

test('normalizes the spaces and accents of a name', () => {
  expect(validateForm({ name: ' Zoe\u0308   Li ' }).profile.name).toBe('Zoë Li');
});

test('measures a name in code points', () => {
  expect(validateForm({ name: '𠮷'.repeat(40) }).errors).toEqual({});
});

test('rejects a name of 41 characters', () => {
  expect(validateForm({ name: 'a'.repeat(41) }).errors).toEqual({
    name: 'Use at most 40 characters',
  });
});

test('rejects notes of 501 characters', () => {
  expect(validateForm({ notes: 'a'.repeat(501) }).errors).toEqual({
    notes: 'Use at most 500 characters',
  });
});

test.each([
  ['2014', 2014],
  ['2024', 2024],
  [' 2017 ', 2017],
  ['２０１７', 2017],
])('reads the birth year "%s" as %i', (birthYear, expectedYear) => {
  expect(validateForm({ birthYear }).profile.birthYear).toBe(expectedYear);
});

test.each(['2013', '2025', '17', '2017.0', '2e3', 'soon'])(
  'rejects the birth year "%s"',
  (birthYear) => {
    expect(validateForm({ birthYear }).errors).toEqual({
      birthYear: 'Enter a year from 2014 to 2024',
    });
  },
);

test('accepts a stored birth year that has left the range', () => {
  expect(validateForm({ birthYear: '2010' }, 2010).profile.birthYear).toBe(2010);
});
