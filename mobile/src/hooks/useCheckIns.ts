import { useMutation } from '@tanstack/react-query';
import { checkInSchema, type CheckInRequest } from '@tracker/core/places/places';
import { api } from '@/lib/api';
import { haptics } from '@/lib/haptics';
import { readAnswer } from '@/lib/httpClient';
import { useRecordList } from '@/store/records';
import { syncNow } from '@/store/sync';
import { useToday } from './useToday';

export function usePlacesVisitedToday() {
  const today = useToday();
  const checkIns = useRecordList('checkIn');
  return new Set(checkIns.filter(({ date }) => date === today).map(({ placeId }) => placeId));
}

export const useCheckIn = () =>
  useMutation({
    mutationFn: async (request: CheckInRequest) =>
      readAnswer(checkInSchema, (await api.post('/checkins', request)).data),
    onSuccess: () => haptics.success(),
    // Also after a failure: the answer may have been lost, or another device was first.
    onSettled: () => void syncNow(),
  });
