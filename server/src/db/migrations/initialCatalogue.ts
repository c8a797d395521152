interface InitialTrade {
  key: string;
  name: string;
  nameEn: string;
  isCatchAll?: true;
}

interface InitialGroup {
  key: string;
  name: string;
  nameEn: string;
  trades: InitialTrade[];
}

/** Groups and trades in display order. The app looks up icons and search keywords by `key`. */
export const INITIAL_CATALOGUE: InitialGroup[] = [
  {
    key: 'home_renovation',
    name: '家庭装修',
    nameEn: 'Home renovation',
    trades: [
      { key: 'plumbing_and_wiring', name: '水电改造', nameEn: 'Plumbing and electrical' },
      { key: 'tiling', name: '泥瓦贴砖', nameEn: 'Tiling' },
      { key: 'carpentry', name: '木工', nameEn: 'Carpentry' },
      { key: 'painting', name: '油漆刷墙', nameEn: 'Painting' },
      { key: 'waterproofing', name: '防水施工', nameEn: 'Waterproofing' },
      { key: 'flooring', name: '地板铺装', nameEn: 'Flooring' },
      { key: 'ceilings', name: '吊顶', nameEn: 'Ceilings' },
      { key: 'heating', name: '地暖暖气', nameEn: 'Heating' },
      { key: 'smart_home', name: '智能家居', nameEn: 'Smart home' },
      { key: 'interior_design', name: '装修设计', nameEn: 'Interior design' },
      { key: 'renovation_supervision', name: '装修监理', nameEn: 'Renovation supervision' },
      {
        key: 'other_home_renovation',
        name: '其他装修',
        nameEn: 'Other home renovation',
        isCatchAll: true,
      },
    ],
  },
  {
    key: 'construction',
    name: '建筑工程',
    nameEn: 'Construction engineering',
    trades: [
      { key: 'rebar', name: '钢筋工', nameEn: 'Rebar' },
      { key: 'formwork', name: '模板工', nameEn: 'Formwork' },
      { key: 'scaffolding', name: '架子工', nameEn: 'Scaffolding' },
      { key: 'welding', name: '电焊工', nameEn: 'Welding' },
      { key: 'landscaping', name: '园林绿化', nameEn: 'Landscaping' },
      { key: 'curtain_wall', name: '幕墙施工', nameEn: 'Curtain wall' },
      { key: 'stone_cladding', name: '石材干挂', nameEn: 'Stone cladding' },
      { key: 'heritage_building', name: '古建修缮', nameEn: 'Heritage building' },
      { key: 'signage', name: '广告标识', nameEn: 'Signage' },
      {
        key: 'other_construction',
        name: '其他建筑工程',
        nameEn: 'Other construction work',
        isCatchAll: true,
      },
    ],
  },
  {
    key: 'renovation_support',
    name: '装修配套',
    nameEn: 'Renovation support',
    trades: [
      { key: 'leak_sealing', name: '堵漏补漏', nameEn: 'Leak sealing' },
      { key: 'drilling', name: '打孔钻孔', nameEn: 'Drilling' },
      { key: 'demolition', name: '拆除拆旧', nameEn: 'Demolition' },
      { key: 'partitions', name: '隔断隔墙', nameEn: 'Partitions' },
      { key: 'balcony_enclosure', name: '封阳台', nameEn: 'Balcony enclosure' },
      { key: 'screens', name: '纱窗纱门', nameEn: 'Window and door screens' },
      { key: 'debris_removal', name: '垃圾清运', nameEn: 'Debris removal' },
      { key: 'sand_and_cement_delivery', name: '沙子水泥配送', nameEn: 'Sand and cement delivery' },
      { key: 'moving', name: '搬家搬运', nameEn: 'Moving' },
      { key: 'furniture_assembly', name: '家具组装', nameEn: 'Furniture assembly' },
      { key: 'hvac', name: '暖通新风', nameEn: 'HVAC' },
      { key: 'general_labour', name: '杂工小工', nameEn: 'General labour' },
      {
        key: 'other_renovation_support',
        name: '其他装修配套',
        nameEn: 'Other renovation support',
        isCatchAll: true,
      },
    ],
  },
  {
    key: 'drain_unblocking',
    name: '管道疏通',
    nameEn: 'Drain unblocking',
    trades: [
      { key: 'floor_drain_unblocking', name: '地漏疏通', nameEn: 'Floor drain unblocking' },
      { key: 'toilet_unblocking', name: '马桶疏通', nameEn: 'Toilet unblocking' },
      { key: 'main_pipe_unblocking', name: '主管道疏通', nameEn: 'Main pipe unblocking' },
      { key: 'high_pressure_cleaning', name: '高压清洗', nameEn: 'High-pressure cleaning' },
      {
        key: 'other_drain_unblocking',
        name: '其他疏通',
        nameEn: 'Other drain unblocking',
        isCatchAll: true,
      },
    ],
  },
  {
    key: 'water_repair',
    name: '水路维修',
    nameEn: 'Water repair',
    trades: [
      { key: 'toilet_repair', name: '马桶维修', nameEn: 'Toilet repair' },
      { key: 'basin_repair', name: '台盆维修', nameEn: 'Basin repair' },
      { key: 'tap_repair', name: '水龙头维修', nameEn: 'Tap repair' },
      { key: 'shower_repair', name: '花洒维修', nameEn: 'Shower repair' },
      { key: 'pipe_repair', name: '水管维修', nameEn: 'Pipe repair' },
      { key: 'pressure_test', name: '水管打压测试', nameEn: 'Pressure test' },
      {
        key: 'other_water_repair',
        name: '其他水路维修',
        nameEn: 'Other water repair',
        isCatchAll: true,
      },
    ],
  },
  {
    key: 'locks',
    name: '开锁换锁',
    nameEn: 'Locks',
    trades: [
      { key: 'door_unlocking', name: '房门开锁', nameEn: 'Door unlocking' },
      { key: 'safe_unlocking', name: '保险柜开锁', nameEn: 'Safe unlocking' },
      { key: 'car_unlocking', name: '汽车开锁', nameEn: 'Car unlocking' },
      { key: 'lock_core_replacement', name: '换锁芯', nameEn: 'Lock core replacement' },
      { key: 'smart_locks', name: '智能锁安装维修', nameEn: 'Smart locks' },
      { key: 'shutter_locks', name: '卷帘门锁', nameEn: 'Shutter locks' },
      { key: 'door_hardware', name: '门五金维修', nameEn: 'Door hardware' },
      { key: 'other_locks', name: '其他锁具服务', nameEn: 'Other lock work', isCatchAll: true },
    ],
  },
  {
    key: 'electrical_repair',
    name: '电路维修',
    nameEn: 'Electrical repair',
    trades: [
      { key: 'switch_repair', name: '开关插座维修', nameEn: 'Switch and socket repair' },
      { key: 'high_voltage_check', name: '强电线路检修', nameEn: 'High-voltage circuit check' },
      { key: 'low_voltage_check', name: '弱电线路检修', nameEn: 'Low-voltage circuit check' },
      { key: 'distribution_box_repair', name: '配电箱维修', nameEn: 'Distribution box repair' },
      { key: 'light_fittings', name: '灯具安装维修', nameEn: 'Light fittings' },
      {
        key: 'other_electrical_repair',
        name: '其他电路维修',
        nameEn: 'Other electrical repair',
        isCatchAll: true,
      },
    ],
  },
  {
    key: 'home_cleaning',
    name: '家政保洁',
    nameEn: 'Home cleaning',
    trades: [
      { key: 'daily_cleaning', name: '日常保洁', nameEn: 'Daily cleaning' },
      { key: 'formaldehyde_removal', name: '除甲醛', nameEn: 'Formaldehyde removal' },
      { key: 'floor_waxing', name: '地板打蜡', nameEn: 'Floor waxing' },
      {
        key: 'other_home_cleaning',
        name: '其他保洁',
        nameEn: 'Other home cleaning',
        isCatchAll: true,
      },
    ],
  },
  {
    key: 'gardening',
    name: '园艺配送',
    nameEn: 'Gardening and delivery',
    trades: [
      { key: 'gardener', name: '园艺养护', nameEn: 'Gardener' },
      { key: 'landscape_designer', name: '景观设计', nameEn: 'Landscape designer' },
      { key: 'plant_delivery', name: '绿植配送', nameEn: 'Plant delivery' },
      { key: 'green_walls', name: '植物墙', nameEn: 'Green walls' },
      {
        key: 'other_gardening',
        name: '其他园艺服务',
        nameEn: 'Other gardening and delivery',
        isCatchAll: true,
      },
    ],
  },
  {
    key: 'appliance_repair',
    name: '家电维修',
    nameEn: 'Appliance repair',
    trades: [
      { key: 'air_conditioner_repair', name: '空调维修', nameEn: 'Air conditioner repair' },
      { key: 'washer_repair', name: '洗衣机维修', nameEn: 'Washer repair' },
      { key: 'hood_repair', name: '油烟机维修', nameEn: 'Range hood repair' },
      { key: 'water_heater_repair', name: '热水器维修', nameEn: 'Water heater repair' },
      { key: 'fridge_repair', name: '冰箱维修', nameEn: 'Fridge repair' },
      { key: 'solar_heater_repair', name: '太阳能维修', nameEn: 'Solar heater repair' },
      { key: 'tv_repair', name: '电视维修', nameEn: 'TV repair' },
      { key: 'boiler_repair', name: '壁挂炉维修', nameEn: 'Boiler repair' },
      { key: 'computer_repair', name: '电脑维修', nameEn: 'Computer repair' },
      { key: 'printer_repair', name: '打印机维修', nameEn: 'Printer repair' },
      {
        key: 'other_appliance_repair',
        name: '其他家电维修',
        nameEn: 'Other appliance repair',
        isCatchAll: true,
      },
    ],
  },
  {
    key: 'appliance_cleaning',
    name: '家电清洗',
    nameEn: 'Appliance cleaning',
    trades: [
      { key: 'hood_cleaning', name: '油烟机清洗', nameEn: 'Range hood cleaning' },
      { key: 'air_conditioner_cleaning', name: '空调清洗', nameEn: 'Air conditioner cleaning' },
      { key: 'water_heater_cleaning', name: '热水器清洗', nameEn: 'Water heater cleaning' },
      { key: 'fridge_cleaning', name: '冰箱清洗', nameEn: 'Fridge cleaning' },
      { key: 'stove_cleaning', name: '燃气灶清洗', nameEn: 'Stove cleaning' },
      { key: 'water_dispenser_cleaning', name: '饮水机清洗', nameEn: 'Water dispenser cleaning' },
      { key: 'floor_heating_cleaning', name: '地暖管清洗', nameEn: 'Floor-heating pipe cleaning' },
      {
        key: 'other_appliance_cleaning',
        name: '其他家电清洗',
        nameEn: 'Other appliance cleaning',
        isCatchAll: true,
      },
    ],
  },
  {
    key: 'appliance_installation',
    name: '家电安装',
    nameEn: 'Appliance installation',
    trades: [
      {
        key: 'air_conditioner_installation',
        name: '空调安装',
        nameEn: 'Air conditioner installation',
      },
      { key: 'water_heater_installation', name: '热水器安装', nameEn: 'Water heater installation' },
      { key: 'tv_installation', name: '电视安装', nameEn: 'TV installation' },
      { key: 'hood_installation', name: '油烟机安装', nameEn: 'Range hood installation' },
      { key: 'washer_installation', name: '洗衣机安装', nameEn: 'Washer installation' },
      { key: 'stove_installation', name: '燃气灶安装', nameEn: 'Stove installation' },
      { key: 'furniture_installation', name: '家具安装', nameEn: 'Furniture installation' },
      {
        key: 'other_appliance_installation',
        name: '其他家电安装',
        nameEn: 'Other appliance installation',
        isCatchAll: true,
      },
    ],
  },
];
