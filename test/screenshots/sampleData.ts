import { createAccount, joinAsGuest, scheduleMeeting, startLiveMeeting } from '../support/scenarios';

export const SAMPLE_DATA = {
  en: {
    host: { displayName: 'Dr Chen Wei', hospital: 'Provincial People’s Hospital' },
    guestName: 'Dr Lin',
    otherNames: [
      'Zhao Min',
      'Wang Lei',
      'Sun Yi',
      'Liu Fang',
      'Zhou Ning',
      'Wu Tong',
      'Zheng Jie',
      'He Jun',
      'Ma Li',
      'Gao Yuan',
      'Xu Qing',
    ].map((name) => `Dr ${name}`),
    titles: ['Stroke consultation', 'Lung tumour board', 'ICU ward round'],
    longestName: 'Dr Maximiliana Featherstonehaugh',
    longestTitle: 'Multidisciplinary review of suspected large-vessel occlusion after thrombolysis.',
  },
  zh: {
    host: { displayName: '陈伟', hospital: '省人民医院' },
    guestName: '林医生',
    otherNames: ['赵敏', '王磊', '孙怡', '刘方', '周宁', '吴桐', '郑洁', '何军', '马丽', '高远', '徐青'],
    titles: ['脑卒中远程会诊', '肺部肿瘤多学科会诊', 'ICU 远程查房'],
    longestName: '克孜勒苏柯尔克孜自治州人民医院神经内科主任医师阿卜杜热合曼·买提',
    longestTitle: '急性缺血性脑卒中静脉溶栓后疑似大血管闭塞'.repeat(4),
  },
};

/** A host with one meeting that has not started. */
export async function scheduleSampleMeeting(server, language, fields = {}) {
  const { host, titles } = SAMPLE_DATA[language];
  const account = await createAccount(server, host);
  return { account, meeting: await scheduleMeeting(server, account, { title: titles[0], ...fields }) };
}

/** A live meeting whose host is a headless participant. */
export function startSampleMeeting(server, language, fields = {}) {
  const { host, titles } = SAMPLE_DATA[language];
  return startLiveMeeting(server, { title: titles[0], ...fields }, host);
}

/** Joins the sample guests from `startIndex` up to `endIndex`. Most are muted, and every fourth has no camera. */
export async function joinSampleGuests(server, language, meeting, startIndex, endIndex) {
  const guests = [];
  for (let index = startIndex; index < endIndex; index += 1) {
    const devices = { audioMuted: index > 0, videoOn: index % 4 !== 1 };
    guests.push(
      await joinAsGuest(server, meeting, { name: SAMPLE_DATA[language].otherNames[index] }, devices),
    );
  }
  return guests;
}
