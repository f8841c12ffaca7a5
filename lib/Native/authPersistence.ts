import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getReactNativePersistence} from 'firebase/auth';
import type {Persistence} from 'firebase/auth';

export function createAuthPersistence(): Persistence {
  return getReactNativePersistence(createAsyncStorage('firebase-auth'));
}
