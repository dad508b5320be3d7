import {defineInt, defineSecret, defineString} from 'firebase-functions/params';

/** For example `smtps://user:password@smtp.example.com`. */
export const smtpUrl = defineSecret('SMTP_URL');
export const mailSender = defineString('MAIL_SENDER');

/** The HMAC key for one-time codes. */
export const signInCodeKey = defineSecret('SIGN_IN_CODE_KEY');

/** The AES-256 key for stream keys and refresh tokens: 32 bytes in base64. */
export const secretEncryptionKey = defineSecret('SECRET_ENCRYPTION_KEY');

/** The public URL of the HTTPS functions, without a trailing slash. */
export const functionsBaseUrl = defineString('FUNCTIONS_BASE_URL');

export const youtubeClientId = defineString('YOUTUBE_CLIENT_ID');
export const youtubeClientSecret = defineSecret('YOUTUBE_CLIENT_SECRET');
export const youtubeApiUrl = defineString('YOUTUBE_API_URL', {
  default: 'https://youtube.googleapis.com',
});
export const oauthAuthorizationUrl = defineString('OAUTH_AUTHORIZATION_URL', {
  default: 'https://accounts.google.com/o/oauth2/v2/auth',
});
/** The origin that serves `/token` and `/revoke`. */
export const oauthApiUrl = defineString('OAUTH_API_URL', {
  default: 'https://oauth2.googleapis.com',
});

/** The number of instances kept running for each of `setAvailability` and `applyScoreChange`. */
export const hotCallableMinInstances = defineInt('HOT_CALLABLE_MIN_INSTANCES', {
  default: 0,
});
