"""Simulates the gateways of the seeded sites through the public gateway API."""
