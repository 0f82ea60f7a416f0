import type {MessageWords} from './types';

export const ar: MessageWords = {
  sentences: {
    leave_now: ({time}) => `انطلق الآن (${time}). اقترب دورك.`,
    hold: () => 'لا تنطلق قبل أن تسألنا.',
    leave_later: ({time}) => `لا تنطلق الآن. ${time ? `انطلق نحو ${time}.` : 'سنخبرك متى.'}`,
    delayed: ({time}) => `سيتأخر دورك${time ? ` حتى نحو ${time}` : ' عن المتوقع'}.`,
    called: ({time, room}) => `حان دورك (${time}). تفضل إلى ${room || 'الاستقبال'}.`,
    call_withdrawn: () => 'عذرًا، لم يحن دورك بعد. دورك محفوظ.',
    missed: () => 'فاتك النداء. يرجى مراجعة الاستقبال.',
    place_lost: () => 'لم تعد في قائمة الانتظار.',
    place_back: () => 'عدت إلى قائمة الانتظار.',
    notice: () => 'لديك تنبيه.',
    reminder: ({when}) => `تذكير بموعدك: ${when}.`,
    moved: ({when}) => `نُقل موعدك إلى ${when}.`,
    same_time: ({when}) => `عُدّل موعدك، والوقت كما هو: ${when}.`,
    cancelled: ({when}) => `أُلغي موعدك يوم ${when}.`,
    earlier_slot: ({when}) => `يتوفر موعد أقرب: ${when}.`,
    message: () => 'لديك رسالة بخصوص موعدك.',
    request_answered: () => 'هناك جديد بخصوص طلبك.',
    request_expired: () => 'انتهت مهلة طلبك دون رد. يرجى إعادة إرساله أو الاتصال بالعيادة.',
    practice_deleted: ({when}) =>
      `لم تعد العيادة تستخدم هذه الخدمة. يرجى الاتصال بها بخصوص ${when ? `موعدك يوم ${when}` : 'زيارتك أو طلبك'}.`,
  },
  confirmed: {ticket: 'أنت الآن في قائمة الانتظار.', booking: ({when}) => `موعدك: ${when}.`, request: 'تم حفظ طلبك.'},
  infoAndStop: 'تفاصيل/إيقاف:',
  details: 'لعرض التفاصيل:',
  seeOrChange: 'لعرض التفاصيل أو التغيير أو الإلغاء:',
  keepPrivate: 'هذا الرابط شخصي. يرجى عدم إعطائه لأحد.',
  stop: 'الرسالة ليست لك، أو لا تريد رسائل أخرى؟ يمكنك إيقافها من الرابط نفسه.',
};
