import { studentSchema } from '@/lib/storage/record-schemas';
import { createStudent } from '@/test/support/factories';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['an offset', '2027-01-04T10:00:00.000-05:00'],
  ['no time zone', '2027-01-04T15:00:00.000'],
  ['no time', '2027-01-04'],
  ['a day that the month lacks', '2027-02-29T15:00:00.000Z'],
])('rejects a timestamp with %s', (_fault, createdAt) => {
  expect(() => studentSchema.parse(createStudent({ createdAt }))).toThrow('createdAt');
});

it('compiles no regular expression while it validates timestamps', () => {
  const student = createStudent();
  const OriginalRegExp = RegExp;
  const createRegExp = jest
    .spyOn(globalThis, 'RegExp')
    .mockImplementation((pattern, flags) => new OriginalRegExp(pattern, flags));
  studentSchema.parse(student);
  expect(createRegExp).not.toHaveBeenCalled();
});
