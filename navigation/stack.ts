import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {StackParamList} from '../types/navigation';

export const Stack = createNativeStackNavigator<StackParamList>();

/** Screens draw their own headers. */
export const STACK_OPTIONS = {headerShown: false};
