import times from 'lodash/times';

import {
  createProgressExport,
  createSessionExport,
  getStudentLabel,
} from '@/lib/domain/reports/export/report-export';
import { createSessionReport } from '@/lib/domain/reports/session-report';
import { createSessionRecord, createTrial } from '@/test/support/factories';
import { createDailyRecord, createReport, stripTags } from '@/test/support/report-factories';

const report = createReport([createDailyRecord(1, 8), createDailyRecord(2, 9)]);

it('abbreviates a name to its first and last initials', () => {
  expect(getStudentLabel('zoë de León', true)).toBe('Z.L.');
});

it('keeps a name with markup as text in the PDF', () => {
  const { content } = createProgressExport(report, '<b>Zoë</b>', 'pdf');
  expect(content).toContain('&lt;b&gt;Zoë&lt;/b&gt;');
  expect(content).not.toContain('<b>');
});

it('escapes the name in the PDF’s page footer', () => {
  const { content } = createProgressExport(report, "'</", 'pdf');
  expect(content).toContain("@bottom-left { content: '\\27\\3c\\2f\\20");
});

it('gives a placement session no score in the PDF’s session table', () => {
  const placementReport = createReport([createDailyRecord(1, 2, { plan: { mode: 'placement' } })]);
  const { content } = createProgressExport(placementReport, 'Sam', 'pdf');
  expect(stripTags(content)).toContain('Starting point: Basic level 1 No supports Not counted');
});

it('keeps a stored concept with markup as text in the PDF', () => {
  const record = createSessionRecord({ trials: [createTrial({ concepts: ['<img>'] })] });
  expect(createProgressExport(createReport([record]), 'Sam', 'pdf').content).not.toContain('<img>');
});

it('charts each of 500 sessions in the PDF', () => {
  const largeReport = createReport(times(500, (index) => createDailyRecord(index, 8)));
  const { content } = createProgressExport(largeReport, 'Sam', 'pdf');
  expect(content.match(/<circle|class="level"/g)).toHaveLength(500);
});

it.each([
  ['Zoë Núñez', 'fennlo-zoe-nunez-2026-09-01-to-2026-09-02.pdf'],
  ['../a/b:c%?#', 'fennlo-a-b-c-2026-09-01-to-2026-09-02.pdf'],
  ['李明', 'fennlo-李明-2026-09-01-to-2026-09-02.pdf'],
  ['???', 'fennlo-2026-09-01-to-2026-09-02.pdf'],
])('names the file of %j %j', (name, fileName) => {
  expect(createProgressExport(report, name, 'pdf').fileName).toBe(fileName);
});

it.each([
  ['before', '2027-03-14T04:30:00.000Z', 'Mar 13, 2027', '2027-03-13'],
  ['after', '2027-03-15T03:30:00.000Z', 'Mar 14, 2027', '2027-03-14'],
])(
  'dates a session at 23:30 locally, %s a daylight-saving change',
  (_, startedAt, date, isoDate) => {
    const sessionReport = createSessionReport(createSessionRecord({ session: { startedAt } }));
    expect(createSessionExport(sessionReport, 'Sam')).toMatchObject({
      subject: `Fennlo session: Sam, ${date}`,
      body: expect.stringContaining(`Date: ${date}, 11:30 PM`),
      fileName: `fennlo-sam-${isoDate}.csv`,
      content: expect.stringContaining(`${isoDate},23:30:00`),
    });
  },
);
