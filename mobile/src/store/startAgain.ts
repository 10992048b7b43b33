import { startSession } from './session';

export const startAgain = () => void startSession();
