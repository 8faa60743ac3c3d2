import { useMutation } from '@tanstack/react-query';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';

import { unwrapResult } from '@/core/api/query-client';
import { useAppCore } from '@/core/app-core';
import { Button } from '@/core/components/button';
import { FormError } from '@/core/components/form-error';
import { useFormatters } from '@/core/i18n/use-formatters';

import { useCardStore } from '../data/card-store';
import { renewCardLink } from '../data/link-cards';

interface RenewLinkButtonProps {
  readonly lastFourDigits: string;
  readonly ownerIdNumber: string;
}

export function RenewLinkButton({
  lastFourDigits,
  ownerIdNumber,
}: RenewLinkButtonProps): ReactNode {
  const { t } = useFormatters();
  const core = useAppCore();
  const cardStore = useCardStore();
  const renewal = useMutation({
    mutationFn: () =>
      unwrapResult(renewCardLink({ ...core, cardStore }, lastFourDigits, ownerIdNumber)),
    onSuccess: (outcome) => {
      if (outcome === 'renewed') core.showToast({ message: t('cards.renewal.done') });
    },
  });

  return (
    <>
      {renewal.isError && <FormError message={t(renewal.error.messageKey)} />}
      {renewal.data === 'notFound' && <FormError message={t('cards.renewal.notFound')} />}
      <Button
        icon={Link}
        title={t('cards.renewal.action')}
        isBusy={renewal.isPending}
        onPress={() => renewal.mutate()}
      />
    </>
  );
}
