export default {
  replaceFilter: {
    why: "A clogged filter chokes the airflow and wastes energy.",
    how: "Switch the unit off, and fit a filter of the same size with its arrow along the airflow.",
  },
  checkUp: {
    why: "Gas, fuel and electrical faults are safer and cheaper to fix when found early.",
    how: "Book a qualified technician, and keep their report with the item.",
  },
  clearOutdoorUnit: {
    why: "Leaves make the unit work harder, and a blocked drain overflows indoors.",
    how: "With the power off, clear the plants around it, rinse the fins gently and see that the drain runs.",
  },
  flushTank: {
    why: "Sediment wastes heat and wears out the tank.",
    how: "Turn the heater off and let it cool. Drain through a hose until the water runs clear, and refill before turning it on.",
  },
  testReliefValve: {
    why: "A stuck valve lets dangerous pressure build up.",
    how: "Put a bucket under its pipe and lift the lever briefly; the water can scald. Call a plumber if none flows or it keeps dripping.",
  },
  inspectAnode: {
    why: "The rod corrodes in place of the tank. Once it is gone, the tank rusts.",
    how: "Have a plumber take it out, and replace it if its core wire shows.",
  },
  descale: {
    why: "Limescale narrows the water's path and strains the appliance.",
    how: "Use the descaler that the manual names, then rinse well with clean water.",
  },
  cleaningCycle: {
    why: "Detergent residue grows mould and makes laundry smell.",
    how: "Run the empty machine on its cleaning or hottest cycle, and wipe the door seal.",
  },
  replaceHoses: {
    why: "An old hose can burst and flood the room.",
    how: "Close both valves, fit new braided hoses, then open the valves and look for drips.",
  },
  cleanVent: {
    why: "Lint in the vent slows drying and can catch fire.",
    how: "Unplug the dryer, brush out the whole duct and check the flap outside. Leave moving a gas dryer to a professional.",
  },
  replaceWaterFilter: {
    why: "A spent filter slows the water and stops cleaning it.",
    how: "Fit the cartridge that the manual names, and run a few litres through before drinking.",
  },
  vacuumCoils: {
    why: "Dusty coils keep the compressor running longer.",
    how: "Unplug it, and vacuum the coils behind it or under its front grille.",
  },
  cleanFilter: {
    why: "A dirty filter makes it work harder and do less.",
    how: "Switch it off, take the filter out, and wash or brush it as the manual says.",
  },
  testAlarm: {
    why: "A dead alarm looks just like a working one.",
    how: "Hold its test button until it sounds. If a company monitors it, tell them first.",
  },
  changeBattery: {
    why: "It stops working when its battery runs out.",
    how: "Fit a fresh battery and test it. Skip this if it has a sealed battery or none.",
  },
  replaceAlarm: {
    why: "The sensor wears out after about ten years, even if the test still sounds.",
    how: "Read the date on its back, and replace it at ten years. A wired one is an electrician's job.",
  },
  testOutlet: {
    why: "It can keep giving power after its shock protection has failed.",
    how: "Plug in a lamp and press Test: the lamp must go out. Then press Reset.",
  },
  checkGauge: {
    why: "An extinguisher that has lost pressure will not put out a fire.",
    how: "See that the needle is in the green, the pin is in and nothing stands in its way.",
  },
  inspectChimney: {
    why: "Soot can catch fire, and a blocked flue sends fumes indoors.",
    how: "Have a chimney sweep inspect the flue, and sweep it if needed.",
  },
  inspectSeptic: {
    why: "An overfull tank backs up and ruins the drain field.",
    how: "Have a septic service measure the sludge, and pump it out if needed.",
  },
  testPump: {
    why: "A pump that stands idle can seize before the storm that needs it.",
    how: "Pour a bucket of water into the pit. The pump should start, empty it and stop.",
  },
  checkLeaks: {
    why: "A slow leak wastes water and rots what is under it.",
    how: "Run the water, then feel each joint and hose with a dry tissue.",
  },
  cleanAndInspect: {
    why: "Dirt and small faults shorten its life.",
    how: "Switch off any power, clean it as its maker says, and look for worn or loose parts.",
  },
  cleanDisposer: {
    why: "Food left inside smells and clogs it.",
    how: "Grind a few ice cubes, then rinse with baking soda and water. Never reach inside.",
  },
  cleanGrille: {
    why: "Dust on a grille holds back the air.",
    how: "Switch the fan off, then vacuum or wash each grille.",
  },
  bleedRadiators: {
    why: "Trapped air leaves a hot-water radiator cold at the top.",
    how: "With the heating off and cool, open each bleed valve until water comes. Then check the boiler's pressure.",
  },
  checkSalt: {
    why: "Without salt, the water turns hard again.",
    how: "Look in the brine tank, break up any crust and top it up.",
  },
  exerciseValve: {
    why: "A valve that never moves may be stuck when a pipe bursts.",
    how: "Turn it gently off and on, and look for drips. If it resists, call a plumber.",
  },
  drainOutdoorFaucet: {
    why: "Water that freezes inside can split the pipe.",
    how: "Take off the hose, close the indoor valve and let the faucet run dry.",
  },
  testWellWater: {
    why: "Unsafe water can look and taste fine.",
    how: "Get a sample bottle from a certified laboratory, and fill it as they say.",
  },
  checkCaulk: {
    why: "Water gets through small gaps into the wall and floor.",
    how: "Look for cracks and mould. Cut out failed caulk, let the joint dry and seal it again.",
  },
  inspectWiring: {
    why: "Loose or overloaded connections heat up unseen.",
    how: "Book an electrician. Never take off the panel's inner cover yourself.",
  },
  checkOutput: {
    why: "Dirt, shade or a fault shows first as lower output.",
    how: "Compare the reading in the app or on the inverter with the same months last year.",
  },
  inspectCable: {
    why: "A damaged cable or plug can overheat.",
    how: "While it is not charging, look for cuts and scorch marks. If you find any, stop using it and call an electrician.",
  },
  inspectRoof: {
    why: "A small gap lets water in long before a ceiling shows it.",
    how: "Have a roofer check the covering, flashing and seals. Look only from the ground yourself.",
  },
  cleanGutters: {
    why: "Overflowing gutters soak the walls and the foundation.",
    how: "Have them emptied and flushed, and see that the water runs away from the house.",
  },
  checkSeals: {
    why: "Gaps let heat out and rain in.",
    how: "Feel along each edge on a windy day, and renew worn strips or cracked caulk.",
  },
  lubricate: {
    why: "Dry hinges and rollers wear quickly.",
    how: "Oil them and tighten loose hinge screws. Leave springs and cables to a professional.",
  },
  testReverse: {
    why: "A door that does not reverse can crush a child or a pet.",
    how: "Lay a plank under the door and close it. It must go back up on touching the plank.",
  },
  inspectExterior: {
    why: "Cracks and peeling paint let water in, and rot follows.",
    how: "Walk along it and note anything loose, soft or bare, to mend in dry weather.",
  },
  checkMoisture: {
    why: "Damp in places that nobody visits spreads unseen.",
    how: "After rain, take a torch and look for stains, mould, pests and new cracks.",
  },
  cleanDeck: {
    why: "Wet dirt rots the boards, and a loose rail can give way.",
    how: "Scrub it, push on the rails and steps, and reseal wood that soaks up water.",
  },
  sealCracks: {
    why: "Water widens every crack that it gets into.",
    how: "On a dry day, brush the cracks out and fill them with a filler made for that surface.",
  },
  startIrrigation: {
    why: "A broken head or pipe wastes water all summer.",
    how: "Open the supply slowly, run each zone, and look for leaks and blocked heads.",
  },
  drainIrrigation: {
    why: "Frost splits pipes and valves that hold water.",
    how: "Close the supply, turn off the timer and open the drains. Leave compressed air to a professional.",
  },
  sharpenBlade: {
    why: "A blunt blade tears the grass and strains the motor.",
    how: "Disconnect the spark plug, battery or cord first. Take the blade off with gloves, and file both ends evenly.",
  },
  cleanGrill: {
    why: "Old grease flares up.",
    how: "When it is cold, scrape the grates and empty the grease tray. Leave a cracked gas hose to a professional.",
  },
  testWater: {
    why: "Unbalanced water breeds germs and corrodes the equipment.",
    how: "Measure the sanitiser and pH with a test kit, and correct them in small doses.",
  },
  changeWater: {
    why: "Old water holds residue that chemicals cannot clear.",
    how: "Switch off the power, drain it, wipe the shell, and refill before switching on.",
  },
};
