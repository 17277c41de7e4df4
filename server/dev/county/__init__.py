"""The sites of a fictional county and their signal model, shared by the seed and the simulator."""
