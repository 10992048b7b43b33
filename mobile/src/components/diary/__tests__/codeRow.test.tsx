import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { lookUpBarcode } from '@/lib/barcodeLookUp';
import { queryClient } from '@/lib/queryClient';
import { CodeRow } from '../CodeRow';

jest.mock('@/lib/barcodeLookUp', () => ({ lookUpBarcode: jest.fn() }));
jest.mock('expo-router', () => ({}));
jest.useFakeTimers();

it('tries a kept code again until it is answered, though the app was never offline', async () => {
  const barcode = '4006381333931';
  jest
    .mocked(lookUpBarcode)
    .mockRejectedValueOnce(new AxiosError('Network Error', AxiosError.ERR_NETWORK))
    .mockResolvedValue({ kind: 'unknown', code: barcode });
  render(
    <QueryClientProvider client={queryClient}>
      <CodeRow code={{ id: '1', barcode, date: '2027-01-06', meal: 'lunch' }} />
    </QueryClientProvider>,
  );
  await screen.findByText(/Needs connection/);
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(screen.getByText(/Not in the catalogue/)).toBeTruthy();
  expect(lookUpBarcode).toHaveBeenCalledTimes(2);
});
