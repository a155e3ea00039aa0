import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { InstagramHandleField } from '@/components/forms/InstagramHandleField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { Skeleton } from '@/components/Skeleton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWrite } from '@/hooks/useWrite';
import { goBack } from '@/navigation/actions';
import { startConfirmation, useHandleChallenge } from '@/queries/instagram';
import { useCurrentUser } from '@/queries/session/currentUser';
import { instagramRoutes } from '@crewfolk/contract/instagram';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { ProofForm } from './ProofForm';

function HandleForm({ onSuccess }: { onSuccess: () => void }): ReactNode {
  const { form, submitForm } = useSchemaForm({
    schema: instagramRoutes.startConfirmation.schema,
    subject: 'Your handle',
    defaultValues: { instagramHandle: useCurrentUser().instagramHandle ?? '' },
    onSubmit: startConfirmation,
    onSuccess,
  });
  return (
    <FormProvider {...form}>
      <ScrollContent footer={<SubmitButton label="Get my line" onPress={submitForm} />}>
        <AppText color="secondary">
          We give you a line to put in the caption of one of your posts. Crewfolk never signs in to your
          Instagram.
        </AppText>
        <InstagramHandleField label="Your Instagram handle" />
      </ScrollContent>
    </FormProvider>
  );
}

function Confirmation(): ReactNode {
  const { instagramHandle } = useCurrentUser();
  const [isChangingHandle, setIsChangingHandle] = useState(false);
  const query = useHandleChallenge({});
  const { startWrite, isPending } = useWrite(startConfirmation);
  const requestLine = useEffectEvent(() => instagramHandle && startWrite({ instagramHandle }));
  useEffect(() => void requestLine(), []);

  if (isPending) return <Skeleton />;
  return (
    <QueryView query={query}>
      {({ challenge }) =>
        challenge && !isChangingHandle ? (
          <ProofForm challenge={challenge} onChangeHandle={() => setIsChangingHandle(true)} />
        ) : (
          <HandleForm onSuccess={() => setIsChangingHandle(false)} />
        )
      }
    </QueryView>
  );
}

export function ConfirmInstagramScreen(): ReactNode {
  const { instagramHandle, isInstagramConfirmed } = useCurrentUser();
  const successTitle = isInstagramConfirmed ? `@${instagramHandle} is confirmed as yours` : undefined;
  useAnnouncement(successTitle);
  return (
    <Screen header={<ScreenHeader title="Your Instagram" />}>
      {successTitle ? (
        <EmptyState
          icon="checkmark-circle"
          title={successTitle}
          message="No other member can list it. You can take the line out of your caption now."
          action={{ label: 'Done', onPress: goBack }}
        />
      ) : (
        <Confirmation />
      )}
    </Screen>
  );
}
