// Importing expo-router's testing library mocks Reanimated. The gauge tests need the real one.
import 'expo-router/testing-library';

jest.dontMock('react-native-reanimated');
jest.requireActual('react-native-reanimated').setUpTests();
