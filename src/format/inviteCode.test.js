import { i18n } from '../i18n/i18n';
import { formatInviteCode, getInviteUrl, parseInviteCode } from './inviteCode';

const CODE = 'NGHTRN24';
const INVITATION = i18n.t('crews.invite.text', {
  name: 'Night Owls',
  code: formatInviteCode(CODE),
  url: getInviteUrl(CODE),
});

test.each([CODE, ' nght-rn24 ', 'NGHT RN24', INVITATION])('finds the code in %j', (text) => {
  expect(parseInviteCode(text)).toBe(CODE);
});

test.each(['', 'striders', 'NGHTRN2', 'NGHTRN245'])('takes %j for a search', (text) => {
  expect(parseInviteCode(text)).toBeNull();
});
