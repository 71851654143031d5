export { AuthCard } from './AuthCard';
export { CodeField } from './CodeField';
export { EmailField, PasswordField } from './CredentialFields';
export { GoogleButton } from './GoogleButton';
export { LanguageToggle } from './LanguageToggle';
export { PromptLink } from './PromptLink';
export { ResendCodeLink } from './ResendCodeLink';
export { SetupMenu } from './SetupMenu';
export { WelcomeArtwork } from './WelcomeArtwork';
