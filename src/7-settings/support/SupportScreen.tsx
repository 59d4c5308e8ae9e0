import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useProfile, useSendSupportMessage } from '../../api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormFields } from '../../components/form/FormFields';
import { useZodForm } from '../../components/form/useZodForm';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast/toastQueue';
import { clearSupportDraft, saveSupportDraft, useAppDispatch, useSupportDraft } from '../../store';
import type { ScreenProps } from '../../utils/routes';
import { SettingsPage } from '../common/SettingsPage';
import { EarlierMessages } from './EarlierMessages';
import { createSupportFields, getDefaultRegion, supportSchema } from './supportForm';

export function SupportScreen({ route }: ScreenProps<'Support'>): ReactElement {
  const dispatch = useAppDispatch();
  const profile = useProfile().data;
  const draft = useSupportDraft();
  const sendMessage = useSendSupportMessage();
  const form = useZodForm(supportSchema, {
    topic: draft?.topic ?? route.params?.topic ?? 'support',
    region: draft?.region ?? getDefaultRegion(profile?.workspace?.timeZone),
    body: draft?.body ?? '',
  });
  const [topic, region, body] = useWatch({
    control: form.control,
    name: ['topic', 'region', 'body'],
  });

  useEffect(() => {
    dispatch(body.trim() ? saveSupportDraft({ topic, region, body }) : clearSupportDraft());
  }, [dispatch, topic, region, body]);

  // The stored draft is what is sent, because it carries the idempotency key.
  const submitForm = form.handleSubmit(async () => {
    if (draft === null) {
      return;
    }
    await sendMessage.mutateAsync(draft).then(
      () => {
        dispatch(clearSupportDraft());
        form.reset({ topic, region, body: '' });
        showToast('Message sent');
      },
      // The footer shows `sendMessage.error`.
      () => {},
    );
  });

  return (
    <SettingsPage
      title="Support and sales"
      footer={
        <>
          {sendMessage.error && <Banner tone="danger" message={sendMessage.error.message} />}
          <Button
            icon="paper-plane-outline"
            label="Send message"
            isLoading={sendMessage.isPending}
            onPress={() => submitForm()}
          />
        </>
      }
    >
      <Text variant="secondary">We'll answer by e-mail, at {profile?.account.email}.</Text>
      <FormFields form={form} fields={createSupportFields(sendMessage.isPending)} />
      <EarlierMessages onReuse={draft ? undefined : message => form.reset(message)} />
    </SettingsPage>
  );
}
