import type { GroupContent } from '../types';

export const ELECTRICAL_REPAIR: GroupContent = {
  icon: 'lightning-bolt',
  hazard: 'electric',
  keywords: {
    zh: '电工, 电路, 修, 维修, 坏了, 换',
    en: 'electrician, electric, repair, fix, broken, replace',
  },
  symptoms: [
    { zh: '家里突然没电了，邻居家正常', en: "My power is out but next door's is on" },
    { zh: '家里经常跳闸，找不到原因', en: "The power keeps tripping; I can't see why" },
    { zh: '闻到电线有烧焦的味道', en: "There's a burning smell from the wiring" },
  ],
  trades: {
    switch_repair: {
      icon: 'power-socket-au',
      keywords: { zh: '插座, 开关, 面板, 打火花', en: 'socket, switch, outlet, plug, spark' },
      symptoms: [
        { zh: '插座没电了，需要检查更换', en: 'A socket has stopped working' },
        { zh: '开关接触不良，时好时坏', en: 'A switch only works some of the time' },
        { zh: '插座发烫发黑，有烧焦味', en: 'A socket is hot and smells burnt' },
      ],
    },
    high_voltage_check: {
      icon: 'lightning-bolt',
      keywords: {
        zh: '跳闸, 停电, 没电, 断电, 短路, 漏电, 电线, 线路, 烧焦, 电工',
        en: 'trip, power cut, no power, power out, outage, short circuit, wiring, electrician',
      },
      symptoms: [
        { zh: '一开大功率电器就跳闸', en: 'The power trips when a big appliance runs' },
        { zh: '有几个房间突然没电了', en: 'Some rooms have suddenly lost power' },
        { zh: '怀疑线路漏电，需要全面检查', en: 'I suspect a fault and want the wiring tested' },
      ],
    },
    low_voltage_check: {
      icon: 'router-wireless',
      hazard: null,
      keywords: {
        zh: '弱电, 网线, 网络, 断网, 宽带, 路由器, 门铃, 门禁',
        en: 'network, wifi, internet, ethernet, router, doorbell, intercom',
      },
      symptoms: [
        { zh: '墙上的网口不通，上不了网', en: 'A network socket has no connection' },
        { zh: '想给几个房间重新布网线', en: 'Run network cable to several rooms' },
        { zh: '门铃和可视对讲没有反应', en: "The doorbell and intercom don't work" },
      ],
    },
    distribution_box_repair: {
      icon: 'meter-electric',
      keywords: {
        zh: '配电箱, 跳闸, 空开, 空气开关, 漏保, 电闸, 保险丝, 电表',
        en: 'breaker, trip, fuse, fuse box',
      },
      symptoms: [
        { zh: '空气开关跳闸后推不上去', en: "A tripped breaker won't reset" },
        { zh: '配电箱里有异响和焦味', en: 'The fuse box buzzes and smells burnt' },
        { zh: '老式电闸想换成漏电保护器', en: 'Replace old fuses with safety breakers' },
      ],
    },
    light_fittings: {
      icon: 'ceiling-light',
      keywords: {
        zh: '灯, 灯具, 灯泡, 灯不亮, 装灯, 吊灯, 吸顶灯, 浴霸',
        en: 'light, lamp, bulb, flicker, chandelier',
      },
      symptoms: [
        { zh: '灯不亮了，换灯泡也没用', en: "A light won't work, even with a new bulb" },
        { zh: '吸顶灯一直闪，需要维修', en: 'The ceiling light keeps flickering' },
        { zh: '新买的灯具需要上门安装', en: 'I have new lights and need them fitted' },
      ],
    },
  },
};
