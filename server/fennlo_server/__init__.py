"""Builds and serves Fennlo's spoken directions and noise loops."""
