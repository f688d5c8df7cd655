import {useState} from 'react';
import {closeSheet} from '../../state/sheet';
import Button from './Button';
import Sheet from './Sheet';

/**
 * Asks before something is taken away. `onConfirm` runs a write; after a failure
 * the sheet stays, for another try.
 */
const ConfirmSheet = ({confirmTitle, onConfirm, children, ...heading}) => {
  const [isBusy, setIsBusy] = useState(false);

  const confirm = async () => {
    setIsBusy(true);
    const {error} = await onConfirm();
    if (error) {
      setIsBusy(false);
    } else {
      closeSheet();
    }
  };

  return (
    <Sheet {...heading}>
      {children}
      <Button
        variant="danger"
        title={confirmTitle}
        busy={isBusy}
        onPress={confirm}
      />
      <Button variant="outline" title="Cancel" onPress={closeSheet} />
    </Sheet>
  );
};

export default ConfirmSheet;
