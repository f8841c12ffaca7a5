export interface Login {
  email: string;
  password: string;
}

export interface TestLogin extends Login {
  description: string;
}

const TEST_PASSWORD = 'magamkok-dev';

export const EMPTY_LOGIN: TestLogin = {
  email: 'empty@example.com',
  password: TEST_PASSWORD,
  description: 'No data; starts at onboarding',
};

export const SAMPLE_LOGIN: TestLogin = {
  email: 'sample@example.com',
  password: TEST_PASSWORD,
  description: 'Campaigns, fees and a wedding checklist',
};

export const TEST_LOGINS = [SAMPLE_LOGIN, EMPTY_LOGIN];
