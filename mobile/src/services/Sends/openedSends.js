import { useNavigation } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { ROUTES } from '../../constants/routes';
import { useServices } from '../../context/ServicesContext';
import { laterReport } from '../../features/Sends/sendRows';
import { useScreenQuery } from '../Query/useScreenQuery';

// The list and the detail both write here and read from here, so each shows what the other has learned.
const OPENED = ['openedSends'];
const NONE = {};

function remember(queryClient, send) {
  queryClient.setQueryData(OPENED, (opened = NONE) => ({
    ...opened,
    [send.id]: laterReport(send, opened[send.id]),
  }));
}

/** @returns {Record<string, object>} the latest that is known of each send that was opened, by id */
export const useOpenedSends = () => useQuery({ queryKey: OPENED, queryFn: skipToken }).data ?? NONE;

/** @returns {(send: object) => void} opens a row's detail, which has the row to show at once, also offline */
export function useOpenSendDetail() {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  return useCallback(
    (send) => {
      remember(queryClient, send);
      navigation.navigate(ROUTES.SendDetail, { id: send.id });
    },
    [queryClient, navigation],
  );
}

export function useSendDetail(id) {
  const { api } = useServices();
  return useScreenQuery({
    queryKey: ['send', id],
    async queryFn({ client, signal }) {
      const send = await api.getSend(id, { signal });
      remember(client, send);
      return send;
    },
  });
}
