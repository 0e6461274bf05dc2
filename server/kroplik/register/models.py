"""The tables of the register package."""
