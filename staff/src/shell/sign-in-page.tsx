import { zodResolver } from '@hookform/resolvers/zod';
import { staffSessionSchema } from '@ochava/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '../components/banner.tsx';
import { TextField } from '../components/fields.tsx';
import { ApiError, fetchResource } from '../core/api.ts';
import { queryClient } from '../core/queries.ts';
import { useSessionStore } from '../core/session-store.ts';
import { describeError } from '../i18n/describe-error.ts';
import { LanguageButton } from './language-button.tsx';

/** An HTTP header can carry only printable ASCII. */
const signInSchema = z.object({
  token: z
    .string()
    .trim()
    .min(1)
    .regex(/^[!-~]+$/),
});

async function signIn({ token }: z.infer<typeof signInSchema>): Promise<void> {
  const session = await fetchResource('/admin/session', staffSessionSchema, { token });
  if (session.role === 'fare-system') {
    throw new ApiError({ code: 'forbidden', message: 'The role fare-system has no pages' });
  }
  useSessionStore.setState({ session, token });
  void queryClient.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
}

export function SignInPage(): ReactElement {
  const { t } = useTranslation();
  const isExpired = useSessionStore(({ session }) => session !== null);
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { token: '' } });
  const { mutate, error, isPending } = useMutation({ mutationFn: signIn, gcTime: 0 });
  return (
    <main className="sign-in">
      <FormProvider {...form}>
        <form className="stack" onSubmit={form.handleSubmit((values) => mutate(values))}>
          <img src="icon.png" alt="" />
          <h1>{t('signIn.title')}</h1>
          <p className="secondary">{t(isExpired ? 'signIn.expired' : 'signIn.message')}</p>
          <TextField name="token" label={t('signIn.token')} type="password" autoFocus />
          {error && <Banner tone="danger">{describeError(t, error)}</Banner>}
          <button className="button primary large" aria-busy={isPending}>
            {t('signIn.submit')}
          </button>
        </form>
      </FormProvider>
      <LanguageButton />
    </main>
  );
}
