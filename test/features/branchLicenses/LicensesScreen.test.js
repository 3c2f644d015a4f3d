import { screen } from '@testing-library/react-native';
import {
  buildLicense,
  buildUser,
  COORDINATOR,
  TECHNICIAN,
} from '../../support/factories';
import { renderBranch } from '../../support/renderBranch';

test('counts only the licenses of active holders as expiring', async () => {
  const deactivatedUser = buildUser({ isActive: false });
  const expiresAt = '2027-01-20';

  await renderBranch('Licenses', {
    users: [COORDINATOR, TECHNICIAN, deactivatedUser],
    licenses: [
      buildLicense({ expiresAt }),
      buildLicense({ expiresAt, holderId: deactivatedUser.id }),
    ],
  });

  expect(screen.getByRole('checkbox', { name: /Expiring/ })).toHaveTextContent(
    /^Expiring\D*1$/,
  );
});
