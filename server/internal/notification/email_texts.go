package notification

import "safarsouq/server/api"

// emailTexts may use the placeholders {origin}, {destination}, {agency} and {price}.
type emailTexts struct {
	// numberLocale selects the digits that the app shows in this language.
	numberLocale  string
	topics        map[api.LinkTarget]topicTexts
	items         map[api.NotificationType]string
	moreItems     string
	unnamedAgency string
	footnote      string
}

type topicTexts struct{ heading, buttonLabel string }

var emailTextsByLocale = map[api.Locale]emailTexts{
	api.LocaleEn: {
		numberLocale: "en",
		topics: map[api.LinkTarget]topicTexts{
			api.LinkTargetRequests: {"Your trip from {origin} to {destination}", "View your request"},
			api.LinkTargetOffers:   {"Your offer for {origin} to {destination}", "View your offer"},
			api.LinkTargetBookings: {"Your booking from {origin} to {destination}", "Open the booking"},
			api.LinkTargetChats:    {"New messages about {origin} to {destination}", "Open the chat"},
			api.LinkTargetAgencies: {"A decision about your agency", "Open SafarSouq"},
		},
		items: map[api.NotificationType]string{
			api.NotificationTypeOfferCreated:        "New offer from {agency}: {price}",
			api.NotificationTypeOfferRevised:        "Updated offer from {agency}: {price}",
			api.NotificationTypeWindowClosed:        "Your request is now closed to new offers.",
			api.NotificationTypeSelectionDeadline:   "You have less than 24 hours left to select an offer.",
			api.NotificationTypeOfferSelected:       "A traveller selected your offer of {price}.",
			api.NotificationTypeOfferLost:           "Your offer wasn’t selected this time.",
			api.NotificationTypePaymentInstructions: "There are new payment instructions from {agency}. Read them in the app.",
			api.NotificationTypePassportsCorrected:  "The traveller corrected the passport details. Check them before you issue tickets.",
			api.NotificationTypeAttachmentAdded:     "A file was added to the booking.",
			api.NotificationTypeBookingPaid:         "Your payment was received by {agency}.",
			api.NotificationTypeBookingTicketed:     "Your tickets have been issued.",
			api.NotificationTypeBookingCancelled:    "The booking was cancelled.",
			api.NotificationTypeMessage:             "You have unread messages.",
			api.NotificationTypeAgencyVerified:      "Your agency is verified. You can now make offers.",
			api.NotificationTypeAgencyRejected:      "We couldn’t verify your licence. See the reason in the app and submit it again.",
			api.NotificationTypeAgencySuspended:     "Your agency is suspended, and its live offers have been withdrawn.",
		},
		moreItems:     "There are more updates in the app.",
		unnamedAgency: "an agency",
		footnote:      "We never send payment details by email. You can turn these emails off in the app, under Account.",
	},
	api.LocaleAr: {
		numberLocale: "ar-EG",
		topics: map[api.LinkTarget]topicTexts{
			api.LinkTargetRequests: {"رحلتك من {origin} إلى {destination}", "افتح طلبك"},
			api.LinkTargetOffers:   {"عرضك للرحلة من {origin} إلى {destination}", "افتح عرضك"},
			api.LinkTargetBookings: {"حجزك من {origin} إلى {destination}", "افتح الحجز"},
			api.LinkTargetChats:    {"رسائل جديدة عن الرحلة من {origin} إلى {destination}", "افتح المحادثة"},
			api.LinkTargetAgencies: {"قرار بشأن وكالتك", "افتح سفر سوق"},
		},
		// U+2068 and U+2069 keep a Latin name from reordering the Arabic text around it.
		items: map[api.NotificationType]string{
			api.NotificationTypeOfferCreated:        "عرض جديد من \u2068{agency}\u2069: {price}",
			api.NotificationTypeOfferRevised:        "عرض مُحدَّث من \u2068{agency}\u2069: {price}",
			api.NotificationTypeWindowClosed:        "أُغلق طلبك أمام العروض الجديدة.",
			api.NotificationTypeSelectionDeadline:   "بقي أقل من ٢٤ ساعة لاختيار عرض.",
			api.NotificationTypeOfferSelected:       "اختار مسافر عرضك بقيمة {price}",
			api.NotificationTypeOfferLost:           "لم يقع الاختيار على عرضك هذه المرة.",
			api.NotificationTypePaymentInstructions: "وصلت تعليمات دفع جديدة من \u2068{agency}\u2069. اقرأها في التطبيق.",
			api.NotificationTypePassportsCorrected:  "صحّح المسافر بيانات الجوازات. راجعها قبل إصدار التذاكر.",
			api.NotificationTypeAttachmentAdded:     "أُضيف ملف إلى الحجز.",
			api.NotificationTypeBookingPaid:         "استلمت \u2068{agency}\u2069 المبلغ الذي دفعته.",
			api.NotificationTypeBookingTicketed:     "صدرت تذاكرك.",
			api.NotificationTypeBookingCancelled:    "أُلغي الحجز.",
			api.NotificationTypeMessage:             "لديك رسائل غير مقروءة.",
			api.NotificationTypeAgencyVerified:      "وكالتك موثّقة، ويمكنك الآن تقديم العروض.",
			api.NotificationTypeAgencyRejected:      "لم يُعتمد ترخيصك. اطّلع على السبب في التطبيق وأرسله من جديد.",
			api.NotificationTypeAgencySuspended:     "أُوقفت وكالتك وسُحبت عروضها السارية.",
		},
		moreItems:     "توجد تحديثات أخرى في التطبيق.",
		unnamedAgency: "إحدى الوكالات",
		footnote:      "لا نرسل بيانات الدفع بالبريد الإلكتروني أبدًا. يمكنك إيقاف هذه الرسائل من صفحة الحساب في التطبيق.",
	},
}
