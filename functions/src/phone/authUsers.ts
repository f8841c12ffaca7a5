import {FirebaseAuthError} from 'firebase-admin/auth';
import type {Auth, UserRecord} from 'firebase-admin/auth';
import {createRefusal} from '../shared/requestGuards';

function hasAuthErrorCode(error: unknown, code: string): boolean {
  return error instanceof FirebaseAuthError && error.code === code;
}

export async function getOrCreatePhoneUser(
  auth: Auth,
  phone: string,
): Promise<UserRecord> {
  try {
    return await auth.getUserByPhoneNumber(phone);
  } catch (error) {
    if (hasAuthErrorCode(error, 'auth/user-not-found')) {
      return auth.createUser({phoneNumber: phone});
    }
    throw error;
  }
}

export async function linkAuthPhone(
  auth: Auth,
  userId: string,
  phone: string,
): Promise<UserRecord> {
  try {
    return await auth.updateUser(userId, {phoneNumber: phone});
  } catch (error) {
    if (hasAuthErrorCode(error, 'auth/phone-number-already-exists')) {
      throw createRefusal(
        'already-exists',
        'phoneInUse',
        'phone is linked to another account',
      );
    }
    throw error;
  }
}

export async function unlinkAuthPhone(
  auth: Auth,
  userId: string,
): Promise<void> {
  const {email, phoneNumber} = await auth.getUser(userId);
  if (phoneNumber === undefined) {
    return;
  }
  if (email === undefined) {
    throw createRefusal(
      'failed-precondition',
      'onlySignInMethod',
      'phone is the only sign-in method of an account without an email address',
    );
  }
  await auth.updateUser(userId, {phoneNumber: null});
}
