import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Payment, Schemas } from '@/types/models';
import { callApi } from './apiClient';
import type { Mutation } from './queryClient';

export type PaymentSetup = Schemas['PaymentSetupDto'];

export function usePaymentSetup(): UseQueryResult<PaymentSetup> {
  return useQuery({
    queryKey: ['paymentSetup'],
    queryFn: () => callApi((api) => api.GET('/api/v1/payment-setup')),
  });
}

export function useSavePaymentSetup(): Mutation<Schemas['SavePaymentSetupDto']> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.PUT('/api/v1/payment-setup', { body })),
  });
}

export function useCreatePaymentLink(
  id: string,
): Mutation<Schemas['CreatePaymentLinkDto'], Payment> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) =>
        api.POST('/api/v1/bookings/{id}/payment-link', { params: { path: { id } }, body }),
      ),
  });
}

export function useRefundPayment(): Mutation<Payment> {
  return useMutation({
    mutationFn: (payment) =>
      callApi((api) =>
        api.POST('/api/v1/bookings/{id}/payments/{paymentId}/refund', {
          params: { path: { id: payment.bookingId, paymentId: payment.id } },
        }),
      ),
  });
}
