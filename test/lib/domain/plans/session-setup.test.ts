import { createSessionSetup, disableSpokenDirections } from '@/lib/domain/plans/session-setup';
import { DEFAULT_SETTINGS } from '@/lib/domain/records/settings';
import { createSession } from '@/test/support/factories';

test('turns highlights off when spoken directions are off', () => {
  const settings = { ...DEFAULT_SETTINGS, spokenDirections: false, highlights: true };

  expect(createSessionSetup([], settings).options.highlights).toBe(false);
});

test('removes the response delay when spoken directions are disabled', () => {
  const session = createSession({ responseDelaySeconds: 5 });

  expect(disableSpokenDirections(session).responseDelaySeconds).toBe(0);
});
