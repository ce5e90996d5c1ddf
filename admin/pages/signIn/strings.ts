// Words of the sign-in form.
import { defineStrings } from '@deaf-quran/core/text/language';

export const signInStrings = defineStrings({
  ar: {
    title: 'تسجيل الدخول',
    lead: 'للمديرين فقط. مشغّل الخادم ينشئ لك الحساب.',
    again: 'انتهت الجلسة. سجّل الدخول لتكمل عملك.',
    email: 'البريد الإلكتروني',
    password: 'كلمة المرور',
    noEmail: 'اكتب بريدك الإلكتروني.',
    noPassword: 'اكتب كلمة المرور.',
    wrong: 'البريد أو كلمة المرور غير صحيحة.',
    submit: 'دخول',
  },
  en: {
    title: 'Sign in',
    lead: 'For administrators only. The server’s operator makes your account.',
    again: 'The session has ended. Sign in to go on with your work.',
    email: 'Email',
    password: 'Password',
    noEmail: 'Type your email.',
    noPassword: 'Type your password.',
    wrong: 'The email or the password is wrong.',
    submit: 'Sign in',
  },
});
