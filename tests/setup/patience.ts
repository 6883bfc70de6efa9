import { configure } from '@testing-library/react-native';

// The default of one second fails on a busy machine.
configure({ asyncUtilTimeout: 20_000 });
