/** The notifications that the member received. */
const Activity = () => null;

export default Activity;
