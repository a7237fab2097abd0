import AsyncStorage from '@react-native-async-storage/async-storage';
import '../../src/i18n/i18n';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('expo-image', () => ({ Image: require('react-native').Image }));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));

beforeEach(() => AsyncStorage.clear());
