export { AgeGateScreen } from './screens/AgeGateScreen';
export { EmailSignInScreen } from './screens/EmailSignInScreen';
export { VerifyCodeScreen } from './screens/VerifyCodeScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';
