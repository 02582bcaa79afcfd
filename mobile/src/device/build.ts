import app from '../../app.json';

export const BACKEND_URL: string = app.backendUrl;

export const HAS_TEST_SWITCHES: boolean = __DEV__;
