// Signing in may end the page or the process. These files define what resumes
// afterwards, so they load at the start, whichever screen is showing.
import '../components/safety/actions';
import '../hooks/useFollow';
import '../hooks/useLinkedSignIns';
import '../hooks/usePostComment';
import '../hooks/useVote';
