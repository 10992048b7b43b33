import { useMutation } from '@tanstack/react-query';
import { checkInSchema, type CheckInRequest } from '@tracker/core/places/places';
import { api } from '@/lib/api';
import { haptics } from '@/lib/haptics';
import { readAnswer } from '@/lib/httpClient';
import { useRecordsOn } from '@/store/records';
import { syncNow } from '@/store/sync';
import { useToday } from './useToday';

/** In the order of the visits. */
export const usePlacesVisitedToday = () =>
  new Set(useRecordsOn('checkIn', useToday()).map(({ placeId }) => placeId));

export const useCheckIn = () =>
  useMutation({
    mutationFn: async (request: CheckInRequest) =>
      readAnswer(checkInSchema, (await api.post('/checkins', request)).data),
    onSuccess: () => haptics.success(),
    // Also after a failure: the answer may have been lost, or another device was first.
    onSettled: () => void syncNow(),
  });

export const deleteCheckIn = (id: string) => api.delete(`/checkins/${id}`).finally(syncNow);
