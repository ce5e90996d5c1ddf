// The WelcomeCard part.
export const WelcomeCard = () => null;
