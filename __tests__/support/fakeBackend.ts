import {analyseNotice} from '../../functions/src/notices/analyseNotice';
import {ruleExtractor} from '../../functions/src/notices/rules/ruleExtractor';
import {getZonedDate} from '../../lib/Domain/dates';
import {ServerError} from '../../lib/Domain/serverError';
import {generateId} from './builders';
import {createMemorySyncServer} from './memorySyncServer';

export const PHONE_CODE = '123456';

/** Accounts and callables in memory. Several test devices can share one backend. */
export function createFakeBackend(clock) {
  const syncServer = createMemorySyncServer(clock);
  const accounts = [];

  function addAccount(fields) {
    const account = {id: generateId(), email: null, phone: null, ...fields};
    accounts.push(account);
    return account;
  }

  function findAccount(field, value) {
    return accounts.find(account => account[field] === value);
  }

  function verifyPhoneCode(userId, {phone, code}) {
    if (code !== PHONE_CODE) {
      throw new ServerError('wrongCode', 'code does not match');
    }
    const owner = findAccount('phone', phone);
    if (userId && owner && owner.id !== userId) {
      throw new ServerError('phoneInUse', 'phone belongs to another account');
    }
    const account = findAccount('id', userId) ?? owner ?? addAccount({});
    account.phone = phone;
    syncServer.setAccountStatus(account.id, {phone});
    return {customToken: account.id};
  }

  function removePhone(userId) {
    const account = findAccount('id', userId);
    if (account.email === null) {
      throw new ServerError('onlySignInMethod', 'account.email is null');
    }
    account.phone = null;
    syncServer.setAccountStatus(userId, {phone: null});
  }

  function analyseText({text, timezone}) {
    return analyseNotice(
      ruleExtractor,
      text,
      getZonedDate(clock.getNow(), timezone),
    );
  }

  return {
    syncServer,
    addAccount,
    analyseText,
    findAccount,
    removePhone,
    verifyPhoneCode,
  };
}
