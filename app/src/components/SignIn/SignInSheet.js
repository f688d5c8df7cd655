import {promptFor} from '../../state/memberActions';
import Avatar from '../Avatar';
import BrandMark from '../BrandMark';
import Sheet from '../common/Sheet';
import Logo from '../Logo';
import SignInButtons from './SignInButtons';

const PICTURE_SIZE = 56;

const pictureOf = ({product, member}) => {
  if (product) {
    return <Logo product={product} size={PICTURE_SIZE} />;
  }
  return member ? (
    <Avatar member={member} size={PICTURE_SIZE} />
  ) : (
    <BrandMark size={PICTURE_SIZE} />
  );
};

/** Asks a guest to sign in, and names the `action` that will then complete. */
const SignInSheet = ({action, wasSignedOut}) => {
  const prompt = (action && promptFor(action)) ?? {title: 'Sign in to Sunup'};
  return (
    <Sheet
      picture={pictureOf(prompt)}
      title={prompt.title}
      message={
        wasSignedOut
          ? 'You were signed out on this device.'
          : 'One member, one vote. No ads, no tracking.'
      }>
      <SignInButtons action={action} />
    </Sheet>
  );
};

export default SignInSheet;
