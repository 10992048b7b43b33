import { startSession } from '@/store/session';

export const startAgain = () => void startSession();
