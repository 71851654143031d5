package auth

import (
	"safarsouq/server/api"
	"safarsouq/server/internal/mail"
)

// The texts state codeLifetime.
var codeMessages = map[codePurpose]map[api.Locale]mail.Message{
	purposeVerifyEmail: {
		api.LocaleEn: {
			Subject:      "Your SafarSouq verification code",
			Heading:      "Verify your email",
			Introduction: "Welcome to SafarSouq. Enter this code in the app within 15 minutes.",
			Footnote:     "Didn’t create an account? You can ignore this email.",
		},
		api.LocaleAr: {
			Subject:      "رمز التحقق من سفر سوق",
			Heading:      "أكّد بريدك الإلكتروني",
			Introduction: "مرحبًا بك في سفر سوق. أدخل هذا الرمز في التطبيق خلال ١٥ دقيقة.",
			Footnote:     "إن لم تنشئ حسابًا، يمكنك تجاهل هذه الرسالة.",
		},
	},
	purposeResetPassword: {
		api.LocaleEn: {
			Subject:      "Your SafarSouq password reset code",
			Heading:      "Reset your password",
			Introduction: "Enter this code in the app within 15 minutes to choose a new password.",
			Footnote:     "Didn’t ask for this? Your password stays the same. Never share this code with anyone.",
		},
		api.LocaleAr: {
			Subject:      "رمز إعادة تعيين كلمة المرور في سفر سوق",
			Heading:      "أعد تعيين كلمة المرور",
			Introduction: "أدخل هذا الرمز في التطبيق خلال ١٥ دقيقة لاختيار كلمة مرور جديدة.",
			Footnote:     "إن لم تطلب ذلك، فستبقى كلمة مرورك كما هي. لا تشارك هذا الرمز مع أحد.",
		},
	},
	purposeLinkGoogle: {
		api.LocaleEn: {
			Subject:      "Your code to link Google to SafarSouq",
			Heading:      "Link your Google account",
			Introduction: "Enter this code in the app within 15 minutes to sign in with Google from now on.",
			Footnote:     "Didn’t ask for this? Nothing changes in your account. Never share this code with anyone.",
		},
		api.LocaleAr: {
			Subject:      "رمز ربط حساب Google بسفر سوق",
			Heading:      "اربط حسابك في Google",
			Introduction: "أدخل هذا الرمز في التطبيق خلال ١٥ دقيقة لتسجّل الدخول بحساب Google من الآن.",
			Footnote:     "إن لم تطلب ذلك، فلن يتغيّر شيء في حسابك. لا تشارك هذا الرمز مع أحد.",
		},
	},
}

func newCodeMessage(purpose codePurpose, locale api.Locale, digits string) mail.Message {
	message := codeMessages[purpose][locale]
	message.Code = digits
	return message
}
