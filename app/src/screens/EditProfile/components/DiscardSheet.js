import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import {closeSheet} from '../../../state/sheet';

/** Asks before edits are lost. */
const DiscardSheet = ({onDiscard}) => (
  <Sheet
    title="Discard your changes?"
    message="What you typed hasn't been saved.">
    <Button title="Keep editing" onPress={closeSheet} />
    <Button
      variant="danger"
      title="Discard"
      onPress={() => {
        closeSheet();
        onDiscard();
      }}
    />
  </Sheet>
);

export default DiscardSheet;
