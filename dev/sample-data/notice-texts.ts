import type { Article } from '@city-gas/rules/notices';

/** Newest first. The last one has no translation, which shows the fallback to Korean. */
export const sampleNotices: Article[] = [
  {
    title: '안전점검원 사칭에 주의하세요',
    body: '안전점검은 무료이며, 점검원은 현장에서 돈을 받거나 물건을 팔지 않습니다.\n\n방문이 확정되면 앱에서 기사의 이름과 사원번호를 볼 수 있습니다. 문을 열기 전에 사원증과 같은지 확인해 주세요.',
    titleEn: 'Beware of false inspectors',
    bodyEn:
      "Safety checks are free. Our inspectors never take money or sell anything at the door.\n\nOnce a visit is confirmed, the app shows the technician's name and staff number. Compare them with the badge before you open the door.",
  },
  {
    title: '보일러를 켜기 전에 배기통을 살펴보세요',
    body: '배기통이 빠지거나 찌그러져 있으면 일산화탄소가 집 안으로 들어올 수 있습니다.\n\n1. 배기통이 단단히 이어져 있는지 확인하세요.\n2. 보일러실 환기구를 막지 마세요.\n3. 평소와 다른 소리나 냄새가 나면 보일러를 끄고 점검을 받으세요.',
    titleEn: 'Check the flue before you start the boiler',
    bodyEn:
      'A loose or dented flue can let carbon monoxide into your home.\n\n1. Check that the flue is firmly joined.\n2. Keep the boiler room vents clear.\n3. If it sounds or smells unusual, turn it off and have it checked.',
  },
  {
    title: '이사하실 때는 방문 예약을 미리 해 주세요',
    body: '이사가 많은 월말에는 예약이 일찍 마감됩니다.\n\n방문은 30일 전부터 하루 전까지 예약할 수 있고, 방문 전날 오후 5시 전까지 바꾸거나 취소할 수 있습니다. 가스레인지는 직접 떼지 마세요.',
    titleEn: 'Moving? Book your visit early',
    bodyEn:
      'Visits fill up early at the end of the month.\n\nYou can book from 1 to 30 days ahead, and change or cancel until 17:00 the day before. Please do not disconnect the cooker yourself.',
  },
  {
    title: '자가검침은 검은색 숫자만 입력하세요',
    body: '계량기의 빨간색 숫자 세 자리는 소수점 아래 값입니다. 검은색 숫자만 입력하고, 숫자가 잘 보이게 사진을 찍어 보내 주세요.',
    titleEn: 'Self-reading: type only the black digits',
    bodyEn:
      'The three red digits on the meter are decimals. Type only the black ones, and send a photo in which they are easy to read.',
  },
  {
    title: '사회적 배려 대상자 요금 경감 안내',
    body: '기초생활수급자, 차상위계층, 중증 장애인, 국가유공자, 다자녀 가구는 가스요금을 경감받을 수 있습니다.\n\n가까운 행정복지센터나 고객센터에서 신청하세요. 이사하면 새 주소로 다시 신청해야 합니다.',
    titleEn: null,
    bodyEn: null,
  },
];
