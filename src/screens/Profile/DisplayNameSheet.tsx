import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { changeDisplayNameContract } from '../../../domain/callables/accountContracts';
import { ActionButton } from '../../components/Button/ActionButton';
import { enqueueFailureToast } from '../../components/Feedback/requestToasts';
import { enqueueToast } from '../../components/Feedback/toasts';
import { TextField } from '../../components/Input/TextField';
import { Sheet } from '../../components/Sheet/Sheet';
import { useChangeDisplayNameMutation } from '../../store/api/accountApi';

export function DisplayNameSheet({
  displayName,
  onClose,
}: {
  displayName: string;
  onClose(): void;
}) {
  const [changeDisplayName, { isLoading }] = useChangeDisplayNameMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(changeDisplayNameContract.input),
    defaultValues: { displayName },
  });

  const submitForm = handleSubmit(async values => {
    const { error } = await changeDisplayName(values);
    if (error) return enqueueFailureToast(error);
    enqueueToast('success', 'Name changed');
    onClose();
  });

  return (
    <Sheet title="Your name" hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <TextField
        control={control}
        name="displayName"
        label="Display name"
        hint="Others see it in your auctions. Finished auctions keep your old name."
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <ActionButton label="Save name" isPending={isLoading} onPress={submitForm} />
    </Sheet>
  );
}
