import { Platform, type Role } from 'react-native';

/** React Native maps these to no iOS trait, so VoiceOver would read them as plain text. */
const ROLES_WITHOUT_IOS_TRAIT: Role[] = ['combobox', 'menuitem', 'tab'];

export function getPlatformRole(role: Role): Role {
  return Platform.OS === 'ios' && ROLES_WITHOUT_IOS_TRAIT.includes(role) ? 'button' : role;
}
