"""The tables of the billing package."""
