import { expect, test } from '@playwright/test';
import { readAuditedRoutes, readRegisteredRoutes } from '../support/accessibility/auditedRoutes';

test('a scenario in tests/screenshots captures every registered route', () => {
  const registeredRoutes = readRegisteredRoutes();
  const auditedRoutes = new Set(readAuditedRoutes(test.info()));
  expect(registeredRoutes).toEqual(expect.arrayContaining(['Library', 'Settings']));
  expect(registeredRoutes.filter((name) => !auditedRoutes.has(name))).toEqual([]);
});
