import {useSheet} from '../state/sheet';
import {lazyPart} from './common/lazyPart';
import ToastHost from './ToastHost';

const SheetHost = lazyPart(() => import('./SheetHost'));

/** What lies above the screens: the sheet, once one has been opened, and toasts. */
const Overlays = () => {
  const isOpen = useSheet(sheet => sheet.isOpen);
  const hasOpened = useSheet(sheet => sheet.openings > 0);
  return (
    <>
      {hasOpened && <SheetHost />}
      {!isOpen && <ToastHost />}
    </>
  );
};

export default Overlays;
