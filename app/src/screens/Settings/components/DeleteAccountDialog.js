import {useState} from 'react';
import Button from '../../../components/common/Button';
import TextField from '../../../components/common/TextField';
import Effects from '../../../components/safety/Effects';
import {useDeleteAccount} from '../../../hooks/useDeleteAccount';
import Dialog from './Dialog';

const WORD = 'DELETE';

const EFFECTS = [
  ['eraser', 'Your profile, votes, follows and comments are erased for good.'],
  [
    'calendar-remove-outline',
    'Scheduled launches with no other maker are withdrawn.',
  ],
  ['podium', 'Launched products stay on the board, without your name.'],
];

/** Deletes the account once its owner has typed DELETE. */
const DeleteAccountDialog = ({onClose}) => {
  const [typed, setTyped] = useState('');
  const {mutate, isPending, error} = useDeleteAccount();
  const isConfirmed = typed.trim() === WORD;
  const confirm = () => isConfirmed && !isPending && mutate();

  return (
    <Dialog
      title="Delete your account?"
      onClose={() => !isPending && onClose()}>
      <Effects effects={EFFECTS} />
      <TextField
        label={`Type ${WORD} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        value={typed}
        error={error?.message}
        onChangeText={setTyped}
        onSubmitEditing={confirm}
      />
      <Button
        variant="danger"
        title="Delete my account"
        disabled={!isConfirmed}
        busy={isPending}
        onPress={confirm}
      />
      <Button
        variant="outline"
        title="Cancel"
        disabled={isPending}
        onPress={onClose}
      />
    </Dialog>
  );
};

export default DeleteAccountDialog;
