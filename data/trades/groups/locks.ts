import type { GroupContent } from '../types';

export const LOCKS: GroupContent = {
  icon: 'key-variant',
  hazard: null,
  keywords: { zh: '锁, 开锁, 打不开, 锁匠', en: 'lock, locksmith, unlock' },
  symptoms: [
    { zh: '锁坏了打不开，需要师傅上门', en: "The lock is broken and won't open" },
    { zh: '钥匙丢了，需要开锁换锁', en: 'I lost my keys and need a new lock' },
    { zh: '抽屉锁打不开，钥匙找不到了', en: 'A drawer is locked and the key is lost' },
  ],
  trades: {
    door_unlocking: {
      icon: 'door-open',
      keywords: {
        zh: '开锁, 钥匙, 忘带, 反锁, 门锁, 锁门外, 进不去, 门打不开, 防盗门',
        en: 'locked out, locksmith, key, door lock',
      },
      symptoms: [
        { zh: '钥匙忘在屋里，进不了门', en: "I'm locked out and my keys are inside" },
        { zh: '钥匙断在锁孔里，门打不开', en: 'The key snapped off in the lock' },
        { zh: '卧室门被反锁了，打不开', en: 'A bedroom door is locked from inside' },
      ],
    },
    safe_unlocking: {
      icon: 'safe',
      keywords: { zh: '保险柜, 保险箱, 密码', en: 'safe, combination' },
      symptoms: [
        { zh: '保险柜密码忘了，打不开', en: 'I forgot the code to my safe' },
        { zh: '保险柜没电，应急钥匙也丢了', en: "The safe's battery is flat; no spare key" },
        { zh: '密码正确，但保险柜打不开', en: "The safe won't open with the right code" },
      ],
    },
    car_unlocking: {
      icon: 'car-key',
      keywords: {
        zh: '车钥匙, 汽车, 车门, 车里, 后备箱',
        en: 'car, car key, vehicle, boot, trunk',
      },
      symptoms: [
        { zh: '车钥匙锁在车里了，需要开锁', en: 'My keys are locked inside the car' },
        { zh: '车钥匙丢了，车门打不开', en: "I lost my car key and can't get in" },
        { zh: '后备箱锁住了，怎么也打不开', en: "The boot is locked and won't open" },
      ],
    },
    lock_core_replacement: {
      icon: 'key-variant',
      keywords: {
        zh: '换锁, 锁芯, 钥匙丢了, 门锁',
        en: 'change lock, replace lock, cylinder, lost key',
      },
      symptoms: [
        { zh: '刚搬进来，想换个新锁芯', en: 'I just moved in and want a new lock core' },
        { zh: '钥匙丢了，想把锁芯换掉', en: 'I lost a key and want the core changed' },
        { zh: '锁芯发涩，钥匙很难转动', en: 'The key is very hard to turn' },
      ],
    },
    smart_locks: {
      icon: 'lock-smart',
      keywords: { zh: '智能锁, 指纹锁, 密码锁, 电子锁', en: 'smart lock, fingerprint, keypad' },
      symptoms: [
        { zh: '智能锁已买好，需要上门安装', en: 'I have a smart lock and need it fitted' },
        { zh: '指纹锁没反应，门打不开', en: "The fingerprint lock doesn't respond" },
        { zh: '智能锁耗电很快，经常报警', en: 'The smart lock drains its batteries' },
      ],
    },
    shutter_locks: {
      icon: 'garage-variant-lock',
      keywords: { zh: '卷帘门, 卷闸门, 车库门', en: 'roller shutter, garage door' },
      symptoms: [
        { zh: '店铺卷帘门锁坏了，打不开', en: "The shop's shutter lock won't open" },
        { zh: '电动卷帘门遥控器失灵了', en: "The shutter's remote has stopped working" },
        { zh: '卷帘门卡在一半，升不上去', en: 'The shutter is stuck halfway' },
      ],
    },
    door_hardware: {
      icon: 'door',
      keywords: {
        zh: '门把手, 把手, 合页, 铰链, 闭门器, 门吸, 推拉门, 关不上',
        en: 'handle, hinge, door closer, sliding door',
      },
      symptoms: [
        { zh: '门把手松动了，需要更换', en: 'A loose door handle needs replacing' },
        { zh: '门合页坏了，门关不严实', en: "A hinge is broken and the door won't shut" },
        { zh: '推拉门滑轮坏了，推不动', en: "The sliding door's rollers are broken" },
      ],
    },
  },
};
